import fc from 'fast-check';

fc.configureGlobal({ seed: 1455, numRuns: 100 });
