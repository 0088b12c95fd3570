import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SHIPPING_MODULE = `const FREE_SHIPPING_THRESHOLD_CENTS = 5000;

// Large orders ship for free.
export function computeShippingCents(totalCents) {
    return totalCents >= FREE_SHIPPING_THRESHOLD_CENTS ? 0 : 490;
}
`;

const REPLACEMENTS = [
    { path: 'README.md', oldText: 'A very small web shop', newText: 'A very small coffee shop' },
    { path: 'src/server.js', oldText: 'priceCents: 1250', newText: 'priceCents: 1390' },
    { path: 'src/server.js', oldText: '];', newText: "    { name: 'Oat milk', priceCents: 249, quantity: 3 },\n];" },
];

/** Gives the sample repository a bare remote beside it and uncommitted changes, unless that remote already exists. */
export function addSampleChanges(repositoryDirectory: string): void {
    const remoteDirectory = `${repositoryDirectory}.git`;
    if (existsSync(remoteDirectory)) {
        return;
    }
    const commands = [
        ['init', '--bare', '--initial-branch=main', remoteDirectory],
        ['remote', 'add', 'origin', remoteDirectory],
        ['push', '--set-upstream', 'origin', 'main'],
    ];
    commands.forEach((args) => execFileSync('git', args, { cwd: repositoryDirectory, stdio: 'pipe' }));

    writeFileSync(join(repositoryDirectory, 'src/shipping.js'), SHIPPING_MODULE);
    for (const { path, oldText, newText } of REPLACEMENTS) {
        const filePath = join(repositoryDirectory, path);
        writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(oldText, newText));
    }
}
