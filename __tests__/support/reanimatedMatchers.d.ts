// Reanimated declares its matchers only in a .native.d.ts file, which tsc does not resolve.
declare namespace jest {
  interface Matchers<R> {
    toHaveAnimatedStyle(style: Record<string, unknown>): R;
  }
}
