// Assembles the sample content directory and prints its path: `node dev/sample/generate.js`.
import {generateSample} from './generateSample.js';

console.log(await generateSample({log: console.error}));
