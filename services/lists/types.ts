export type ListServices = object;
