import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { appActivity } from '../../device/appActivity';
import { LinkView } from '../../device/LinkView';
import { shield } from '../../device/shield';
import { log } from '../../logger.js';
import { offline } from '../../messaging/failures.js';
import { Page } from '../parts/Page.jsx';
import { Failed, Loading } from '../parts/States.jsx';

/** Holds the shield up while mounted. True once it is up, or is known not to rise. */
const useShield = () => {
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        const raising = shield
            .raise()
            .catch((error) => log.debug('The shield did not rise, so the mask is alone', error));
        raising.then(() => setIsSettled(true));
        return () => {
            raising.then((raised) => raised?.lower());
        };
    }, []);
    return isSettled;
};

const renderLoading = () => (
    <View style={StyleSheet.absoluteFill}>
        <Loading />
    </View>
);

/** The link's own page, behind the shield. The page asks before it opens anything. */
export const LinkReader = ({ navigation, route }) => {
    const isShieldSettled = useShield();
    const [hidden, setHidden] = useState(false);
    const [failed, setFailed] = useState(false);

    useEffect(
        () =>
            appActivity.subscribe((activity) => {
                setHidden(activity !== 'active');
                if (activity === 'background') {
                    navigation.goBack();
                }
            }),
        [navigation],
    );

    return (
        <Page title="Sealed link" layout="fill">
            {failed && <Failed error={offline()} onRetry={() => setFailed(false)} />}
            {!failed && !isShieldSettled && <Loading />}
            {!failed && isShieldSettled && (
                <LinkView
                    url={route.params.url}
                    style={hidden && styles.hidden}
                    renderLoading={renderLoading}
                    onError={() => setFailed(true)}
                    onHandedOver={navigation.goBack}
                />
            )}
        </Page>
    );
};

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
