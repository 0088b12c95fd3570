import { splitCodeLine } from './splitCodeLine';

it('splits where a changed range overlaps a syntax span', () => {
    expect(splitCodeLine('"ab" c', [[0, 4, 'string']], [[2, 5]])).toEqual([
        { text: '"a', syntaxKind: 'string', isChanged: false },
        { text: 'b"', syntaxKind: 'string', isChanged: true },
        { text: ' ', isChanged: true },
        { text: 'c', isChanged: false },
    ]);
});
