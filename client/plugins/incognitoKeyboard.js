const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Focus moves before the keyboard asks a field for its options.
const KOTLIN = `    window.decorView.viewTreeObserver.addOnGlobalFocusChangeListener { _, focused ->
      if (focused is android.widget.EditText) {
        focused.imeOptions =
          focused.imeOptions or android.view.inputmethod.EditorInfo.IME_FLAG_NO_PERSONALIZED_LEARNING
      }
    }`;

/** Asks Android's keyboard not to learn from any field. React Native has no prop for that. */
module.exports = (config) =>
    withMainActivity(config, (activity) => {
        activity.modResults.contents = CodeGenerator.mergeContents({
            src: activity.modResults.contents,
            newSrc: KOTLIN,
            tag: 'incognito-keyboard',
            anchor: /super\.onCreate\(null\)/,
            offset: 1,
            comment: '//',
        }).contents;
        return activity;
    });
