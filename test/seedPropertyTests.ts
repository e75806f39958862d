import fc from 'fast-check';

// A fixed seed gives every run the same inputs.
fc.configureGlobal({ seed: 1 });
