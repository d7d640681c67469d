import { format } from 'node:util';

// react-native-modal and the stack navigator trigger this React Native warning.
const IGNORED_MESSAGE = 'InteractionManager has been deprecated';

const messages = [];

// Throwing here would not fail the test, because React and promise chains can catch the error.
function recordMessage(...args) {
  const message = format(...args);
  if (!message.includes(IGNORED_MESSAGE)) messages.push(message);
}

// A test that expects output overrides these with jest.spyOn(console, …).mockImplementation().
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console.error or console.warn:\n\n${unexpectedMessages.join('\n\n')}`,
    );
  }
});
