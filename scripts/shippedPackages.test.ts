import lockfile from '../package-lock.json';
import licenses from '../src/screens/licenses.generated.json';
import { listShippedPackages } from './shippedPackages';

it('resolves a nested version before the hoisted one', () => {
  const packages = {
    '': { dependencies: { router: '1' } },
    'node_modules/router': { version: '1.0.0', dependencies: { color: '2' } },
    'node_modules/router/node_modules/color': { version: '2.0.0' },
    'node_modules/color': { version: '3.0.0' },
  };

  expect([...listShippedPackages({ packages })]).toEqual(['router@1.0.0', 'color@2.0.0']);
});

it('leaves out a build tool and its dependencies', () => {
  const packages = {
    '': { dependencies: { '@expo/cli': '1' } },
    'node_modules/@expo/cli': { version: '1.0.0', dependencies: { chalk: '1' } },
    'node_modules/chalk': { version: '1.0.0' },
  };

  expect(listShippedPackages({ packages }).size).toBe(0);
});

it('has a bundled licence for every shipped package (else run `npm run licenses`)', () => {
  const bundledNames = licenses.packages.map(({ name }) => name);
  const shippedNames = [...listShippedPackages(lockfile)].map((id) => id.slice(0, id.lastIndexOf('@')));

  expect(shippedNames.filter((name) => !bundledNames.includes(name))).toEqual([]);
});
