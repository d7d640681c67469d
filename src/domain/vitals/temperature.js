import round from 'lodash/round.js';

/** Rounds to 0.1, the precision at which temperatures are stored and shown. */
export function roundTemperature(temperature) {
  return round(temperature, 1);
}

export function convertFahrenheitToCelsius(tempF) {
  return roundTemperature(((tempF - 32) * 5) / 9);
}

export function convertCelsiusToFahrenheit(tempC) {
  return roundTemperature((tempC * 9) / 5 + 32);
}
