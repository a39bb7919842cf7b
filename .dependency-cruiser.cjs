const project = '^(app|bench|dev|protocol|server|test)/';

/** Of the project's own code, `from` may import only itself and `allowed`. */
const layer = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: project, pathNot: [from, ...allowed] },
});

const protocol = '^protocol/';
const core = '^app/src/core/';

module.exports = {
  forbidden: [
    layer('protocol', protocol, []),
    layer('server', '^server/', [protocol]),
    layer('app', '^app/', [protocol]),
    layer('core', core, [protocol]),
    layer('backend', '^app/src/backend/', [core, protocol]),
    layer('phone', '^app/src/phone/', [core, '^app/src/screens/views']),
    layer('ui', '^app/src/ui/', [core]),
    layer('screens', '^app/src/screens/', [core, protocol, '^app/src/ui/']),
    {
      name: 'core-is-plain-typescript',
      severity: 'error',
      from: { path: core },
      to: { path: 'node_modules/(@types/)?@?(react|expo)' },
    },
    {
      name: 'no-node-on-the-phone',
      severity: 'error',
      from: { path: ['^app/src/', protocol] },
      to: { dependencyTypes: ['core'], dependencyTypesNot: ['type-only'] },
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'resolves', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|dev|server)/(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
