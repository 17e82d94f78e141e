export * from './colors';
export * from './metrics';
export * from './motion';
export * from './panel';
export * from './ThemeProvider';
export * from './typography';
