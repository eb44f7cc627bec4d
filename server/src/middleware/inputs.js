import { id, parse } from '@mayfly/protocol/fields';
import { Body, Param, Query } from '@nestjs/common';

const shaped = (shape) => ({ transform: (value) => parse(shape, value ?? {}) });

// Parameters for `@Bind`. Each gives the cleaned value, or refuses the request.
export const BodyAs = (shape) => Body(shaped(shape));
export const QueryAs = (shape) => Query(shaped(shape));
export const IdParam = (name = 'id') => Param(name, shaped(id));
