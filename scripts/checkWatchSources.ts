/** Checks the watch app's Swift without a compiler: its syntax, and that its messages are the phone's. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { z } from 'zod';
import { watchSchemas } from '../packages/app/src/features/watch/watchMessages';
import fixturesByType from '../packages/app/test/watchMessages.json';

const SWIFT_SCALAR_SCHEMAS = { String: z.string(), Bool: z.boolean(), Double: z.number() };

/** The parser marks what it skipped as `ERROR`, and inserts an empty node for a missing token. */
function findSyntaxError(node: SgNode): SgNode | undefined {
    if (node.kind() === 'ERROR' || node.text() === '') {
        return node;
    }
    return node.children().map(findSyntaxError).find(Boolean);
}

function parseSwiftFile(filePath: string): SgNode {
    const root = parse('swift', readFileSync(filePath, 'utf8')).root();
    const errorNode = findSyntaxError(root);
    if (errorNode) {
        assert.fail(`Swift syntax error at ${filePath}:${errorNode.range().start.line + 1}`);
    }
    return root;
}

function findNodes(parent: SgNode, kind: string): SgNode[] {
    return parent.findAll({ rule: { kind } });
}

/** Describes the JSON of each Codable type in `root`, by type name. A type must be declared before it is used. */
function convertCodableTypes(root: SgNode): Record<string, z.ZodType> {
    const schemas: Record<string, z.ZodType> = {};

    function convertType(swiftType: string): z.ZodType {
        if (swiftType.endsWith('?')) {
            return convertType(swiftType.slice(0, -1)).optional();
        }
        if (swiftType.startsWith('[')) {
            return z.array(convertType(swiftType.slice(1, -1)));
        }
        const knownSchemas: Record<string, z.ZodType> = { ...SWIFT_SCALAR_SCHEMAS, ...schemas };
        return knownSchemas[swiftType] ?? assert.fail(`Unknown Swift type "${swiftType}"`);
    }

    for (const declaration of findNodes(root, 'class_declaration')) {
        const caseNames = findNodes(declaration, 'enum_entry')
            .flatMap((entry) => findNodes(entry, 'simple_identifier'))
            .map((identifier) => identifier.text());
        const fields = findNodes(declaration, 'property_declaration').map((property): [string, z.ZodType] => {
            const [, name = '', swiftType = ''] = /^let (\w+): (.+)$/.exec(property.text()) ?? [];
            return [name, convertType(swiftType)];
        });
        const typeName = declaration.field('name')?.text() ?? '';
        schemas[typeName] = caseNames.length > 0 ? z.enum(caseNames) : z.object(Object.fromEntries(fields));
    }
    return schemas;
}

function checkMessageTypes(swiftSchemas: Record<string, z.ZodType>): void {
    for (const typeName of Object.keys(watchSchemas) as (keyof typeof watchSchemas)[]) {
        const phoneSchema = watchSchemas[typeName];
        const swiftSchema = swiftSchemas[typeName] ?? assert.fail(`Messages.swift lacks ${typeName}`);
        assert.deepEqual({ [typeName]: z.toJSONSchema(swiftSchema) }, { [typeName]: z.toJSONSchema(phoneSchema) });
        for (const fixture of fixturesByType[typeName]) {
            assert.deepEqual(swiftSchema.parse(fixture), fixture);
            assert.deepEqual(phoneSchema.parse(fixture), fixture);
        }
    }
}

export function checkWatchSources(targetDirectory: string): void {
    registerDynamicLanguage({ swift });
    readdirSync(targetDirectory)
        .filter((fileName) => fileName.endsWith('.swift'))
        .forEach((fileName) => parseSwiftFile(join(targetDirectory, fileName)));
    checkMessageTypes(convertCodableTypes(parseSwiftFile(join(targetDirectory, 'Messages.swift'))));
}
