export type OrganizeServices = object;
