// Property tests repeat exactly; SEED=<number> explores other cases.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 2027) });
