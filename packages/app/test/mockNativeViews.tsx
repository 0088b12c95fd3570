jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The library's own mock renders a modal's content even while the modal is dismissed.
jest.mock('@gorhom/bottom-sheet', () => {
    const { useImperativeHandle, useState } = require('react');
    function BottomSheetModal({ ref, children }) {
        const [isPresented, setIsPresented] = useState(false);
        useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }));
        return isPresented ? children : null;
    }
    return { ...require('@gorhom/bottom-sheet/mock'), BottomSheetModal };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));
