import { writeFileSync } from 'node:fs';

import { generateKernelSource, KERNEL_PATH } from './passes';

writeFileSync(KERNEL_PATH, generateKernelSource());
