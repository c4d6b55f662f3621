const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', '.', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('core-stands-alone', '^core/', { pathNot: '^core/|node_modules/zod/' }),
    forbid('backend-not-to-app', '^backend/', { path: '^mobile/' }),
    forbid('app-not-to-backend', '^mobile/', { path: '^backend/' }),
    forbid('features-not-to-routes', '^backend/src/features/', {
      path: '^backend/src/(routes|middleware|pages|cli|chores)/',
    }),
    forbid('db-is-the-bottom', '^backend/src/db/', {
      path: '^backend/src/(routes|middleware|pages|cli|chores|features|realtime)/',
    }),
    forbid('nothing-imports-a-screen', '^mobile/(components|lib)/', { path: '^mobile/app/' }),
    forbid('every-import-resolves', '.', { couldNotResolve: true, path: '^(\\.|@/|@pickup/)' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: `${__dirname}/tsconfig.imports.json` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
