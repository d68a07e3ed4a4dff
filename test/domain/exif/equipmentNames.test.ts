import {getCameraName, getLensName} from '@/domain/exif/equipmentNames';

describe('getCameraName', () => {
  it.each([
    ['Apple', 'iPhone 11 Pro', 'Apple iPhone 11 Pro'],
    ['Canon', 'Canon EOS R5', 'Canon EOS R5'],
    ['NIKON CORPORATION', 'NIKON D750', 'Nikon D750'],
    ['HTC', 'HTC Desire', 'HTC Desire'],
    ['SAMSUNG', 'GT-I9000', 'Samsung GT-I9000'],
    ['motorola', 'moto g(9) plus', 'Motorola moto g(9) plus'],
    ['OnePlus', 'ONEPLUS A6003', 'OnePlus A6003'],
    ['Leica Camera AG', 'LEICA M (Typ 240)', 'Leica M (Typ 240)'],
    ['OLYMPUS OPTICAL CO.,LTD', 'C2040Z', 'Olympus C2040Z'],
    ['Hewlett-Packard', 'hp photosmart 735', 'HP photosmart 735'],
    ['EASTMAN KODAK COMPANY', 'KODAK DX4330', 'Kodak DX4330'],
    ['SONY', null, 'Sony'],
    [null, 'Pixel', 'Pixel'],
    [null, null, null],
  ])('combines %s and %s into %s', (make, model, expectedName) => {
    expect(getCameraName(make, model)).toBe(expectedName);
  });
});

describe('getLensName', () => {
  it("leaves out the phone's model", () => {
    const name = getLensName('iPhone 6 back camera 4.15mm f/2.2', 'iPhone 6');

    expect(name).toBe('Back camera 4.15 mm f/2.2');
  });

  it("rounds the focal length in a phone's lens name", () => {
    const name = getLensName(
      'iPhone 15 Pro back triple camera 6.859999866mm f/1.78',
      'iPhone 15 Pro',
    );

    expect(name).toBe('Back triple camera 6.86 mm f/1.78');
  });

  it('keeps the product name of an interchangeable lens', () => {
    const name = getLensName('smc PENTAX-DA 35mm F2.4 AL', 'PENTAX K-7');

    expect(name).toBe('smc PENTAX-DA 35mm F2.4 AL');
  });

  it.each(['----', '0.0 mm f/0.0'])('treats "%s" as unknown', lensModel => {
    expect(getLensName(lensModel, 'ILCE-7')).toBeNull();
  });
});
