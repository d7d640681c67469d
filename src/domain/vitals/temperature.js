import round from 'lodash/round.js';

/** Rounds to 0.1, the precision at which temperatures are stored and shown. */
export function roundTemperature(temperature) {
  // lodash rounds through strings, which is exact but slow.
  const isRounded = Math.round(temperature * 10) / 10 === temperature;
  return isRounded ? temperature : round(temperature, 1);
}

export function convertFahrenheitToCelsius(tempF) {
  return roundTemperature(((tempF - 32) * 5) / 9);
}

export function convertCelsiusToFahrenheit(tempC) {
  return roundTemperature((tempC * 9) / 5 + 32);
}
