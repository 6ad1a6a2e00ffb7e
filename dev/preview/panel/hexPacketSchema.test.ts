import { hexPacketSchema } from './hexPacketSchema';

test.each(['01c800', '01 C8 00', '0x01, 0xC8, 0x00', ' 01:c8:00 '])('parses "%s"', (hex) => {
  expect([...hexPacketSchema.parse(hex)]).toEqual([1, 200, 0]);
});

test.each([
  [' ', 'Enter the packet in hex'],
  ['01zz', 'Use only the hex digits'],
  ['01c', 'this has 3 in all'],
])('rejects "%s" with its reason', (hex, expectedMessage) => {
  const { error } = hexPacketSchema.safeParse(hex);

  expect(error.issues).toEqual([
    expect.objectContaining({ message: expect.stringContaining(expectedMessage) }),
  ]);
});
