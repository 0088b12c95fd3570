/** The page for code, markdown and images. */
import './document.css';
import './markdown.css';
import { applyTheme } from '../applyTheme';
import { connectToApp, takeFile } from '../bridge';
import { showCode } from './code';
import { showImage } from './image';
import { showMarkdown } from './markdown';
import { embedImage, highlightBlock } from './markdownResources';

applyTheme();
connectToApp(async (command) => {
    switch (command.type) {
        case 'showCode':
            return showCode(command.text, command.spansByLine, command.isTail);
        case 'showMarkdown':
            return showMarkdown(command.text);
        case 'showMedia':
            return showImage(takeFile(command.fileId, command.mimeType), command.name);
        case 'embedImage':
            return embedImage(command.href, takeFile(command.fileId, command.mimeType));
        case 'highlightBlock':
            return highlightBlock(command.text, command.language, command.spansByLine);
    }
});
