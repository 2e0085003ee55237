import { runExpo } from './expoCli';

void runExpo(['export', 'dev', '--platform', 'web']);
