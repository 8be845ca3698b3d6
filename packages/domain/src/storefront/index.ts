export const storefrontCallables = {};

export type StorefrontErrorCode = never;
