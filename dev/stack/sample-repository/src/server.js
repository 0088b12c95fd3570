import { createServer } from 'node:http';
import { computeTotalCents, formatPrice } from './cart.js';

const port = Number(process.env.PORT ?? 4173);
const items = [
    { name: 'Coffee', priceCents: 1250, quantity: 2 },
    { name: 'Filter papers', priceCents: 399, quantity: 1 },
];

createServer((_request, response) => response.end(`Total: ${formatPrice(computeTotalCents(items))}\n`)).listen(
    port,
    '127.0.0.1',
    () => console.log(`Corner shop is listening on port ${port}`),
);
