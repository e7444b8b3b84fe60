export type PhotoService = object;
