import { exportPhoneBundles } from './phoneBundles.mjs';

const FORBIDDEN_SOURCE =
  /^\/?(dev|server|__tests__)\/|node_modules\/(maplibre-gl|react-native-web)\//;
const MAX_BYTECODE_BYTES = 6_000_000;

for (const { platform, sources, bytecodeBytes } of await exportPhoneBundles()) {
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The source map of platform=${platform} does not list src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `platform=${platform} has bytecodeBytes=${bytecodeBytes}, above ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode`);
}
