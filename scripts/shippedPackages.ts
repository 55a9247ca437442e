interface LockfilePackage {
  version: string;
  dependencies?: Record<string, string>;
}

export interface Lockfile {
  /** Keyed by install path. The project itself has the path ''. */
  packages: Record<string, LockfilePackage>;
}

/** Tools that Expo and React Native declare as dependencies, and that run only during a build. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@bacons\//,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(commander|expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Returns the install path of `name`, as Node resolves it from the package at `parentPath`. */
function resolvePackagePath(lockfile: Lockfile, parentPath: string, name: string): string {
  if (parentPath === '') return `node_modules/${name}`;
  const nestedPath = `${parentPath}/node_modules/${name}`;
  if (nestedPath in lockfile.packages) return nestedPath;
  const grandparentPath = parentPath.slice(0, Math.max(0, parentPath.lastIndexOf('/node_modules/')));
  return resolvePackagePath(lockfile, grandparentPath, name);
}

/** Returns `name@version` for each production dependency that is reachable without passing a build tool. */
export function listShippedPackages(lockfile: Lockfile): Set<string> {
  const packageIds = new Set<string>();
  // Iteration also visits the paths that are added during it.
  const paths = new Set(['']);
  for (const parentPath of paths) {
    const names = Object.keys(lockfile.packages[parentPath]?.dependencies ?? {});
    for (const name of names.filter((name) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))) {
      const path = resolvePackagePath(lockfile, parentPath, name);
      packageIds.add(`${name}@${lockfile.packages[path]?.version}`);
      paths.add(path);
    }
  }
  return packageIds;
}
