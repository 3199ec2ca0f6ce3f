import type { AppArea } from '../types';

export type LinksParamList = Record<never, never>;

export const linksArea: AppArea = {};
