export { Fragment as PostsProvider } from 'react';

export const postModules = {};
export const postScreens = {};
