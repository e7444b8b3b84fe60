import type * as en from '../en/myData';

export const myData: typeof en.myData = {};
