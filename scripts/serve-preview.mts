import { createServer } from 'node:http';
import sirv from 'sirv';

createServer(sirv('artifacts/preview', { single: true })).listen(8082, 'localhost');
