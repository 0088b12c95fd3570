export function createSession(overrides = {}) {
    return {
        id: 'session-1',
        agentId: 'claude',
        agentName: 'Claude Code',
        topic: 'Fix the login form',
        workingDirectory: '/home/ada/shop',
        branch: 'main',
        state: 'waiting',
        isUnattended: false,
        startedAt: Date.now(),
        updatedAt: Date.now(),
        ...overrides,
    };
}

export function createQuestion(overrides = {}) {
    return {
        id: 'question-1',
        sessionId: 'session-1',
        kind: 'permission',
        command: 'rm -rf build',
        risk: { level: 'high', reason: 'destroys_data' },
        options: [
            { id: 'allow', kind: 'allow', label: 'Allow' },
            { id: 'deny', kind: 'deny', label: 'Deny' },
        ],
        createdAt: Date.now(),
        resolution: { state: 'pending' },
        ...overrides,
    };
}

export function createParagraph(text) {
    return { type: 'paragraph', runs: [{ text }] };
}

export function createMessage(sequence, content = { role: 'agent', text: `Message ${sequence}` }) {
    const blocks = content.role === 'agent' ? [createParagraph(content.text)] : undefined;
    return { id: `message-${sequence}`, sessionId: 'session-1', sequence, createdAt: 0, content, blocks };
}
