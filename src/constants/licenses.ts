export interface License {
  /** The SPDX identifier. */
  id: string;
  name: string;
  /** Legal text, which is not translated. */
  paragraphs: readonly string[];
  copyrightsByComponent: Record<string, string>;
}

/** Covers the runtime dependencies in package.json and the bundled fonts. */
export const LICENSES: readonly License[] = [
  {
    id: 'MIT',
    name: 'MIT License',
    paragraphs: [
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
      'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
      'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ],
    copyrightsByComponent: {
      '@dr.pogodin/react-native-fs': 'Sergey Pogodin, Johannes Lumpe',
      '@hookform/resolvers': '2019-present Beier(Bill) Luo',
      '@react-native-async-storage/async-storage': 'Krzysztof Borowy and contributors',
      '@react-native-documents/picker': '2025 Vojtech Novak',
      '@react-native-vector-icons/material-design-icons': '2015 Joel Arvidsson',
      '@react-navigation/bottom-tabs': '2017 React Navigation Contributors',
      '@react-navigation/native': '2017 React Navigation Contributors',
      '@react-navigation/native-stack': '2017 React Navigation Contributors',
      '@reduxjs/toolkit': '2018 Mark Erikson',
      dayjs: '2018-present, iamkun',
      i18next: '2011-present i18next',
      papaparse: '2015 Matthew Holt',
      react: 'Meta Platforms, Inc. and affiliates.',
      'react-hook-form': '2019-present Beier(Bill) Luo',
      'react-i18next': '2015-present i18next',
      'react-native': 'Meta Platforms, Inc. and affiliates.',
      'react-native-html-to-pdf': '2025 Christopher Dro',
      'react-native-localize': '2017-present, Mathieu Acthernoene',
      'react-native-nitro-image': 'Marc Rousavy',
      'react-native-nitro-modules': '2024 Marc Rousavy',
      'react-native-paper': '2017 Callstack',
      'react-native-paper-dates': '2022 webRidge',
      'react-native-qrcode-svg': '2016 JerryShen',
      'react-native-safe-area-context': '2019 Th3rd Wave',
      'react-native-screens': '2018 Software Mansion',
      'react-native-share': '2015 Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins',
      'react-native-svg': '2015-2016 Horcrux',
      'react-native-swipe-list-view': '2016 Jesse Sessler',
      'react-native-uuid': '2016-2021 Eugene Hauptmann',
      'react-native-vision-camera': 'Marc Rousavy',
      'react-native-vision-camera-barcode-scanner': 'Marc Rousavy',
      'react-redux': '2015-present Dan Abramov',
      'rn-swipe-button': '2024 Uday Sravan Kumar Kamineni',
      valibot: 'Fabian Hiller',
    },
  },
  {
    id: 'Apache-2.0',
    name: 'Apache License 2.0',
    paragraphs: [
      'Licensed under the Apache License, Version 2.0 (the "License"); you may not use this file except in compliance with the License. You may obtain a copy of the License at https://www.apache.org/licenses/LICENSE-2.0',
      'Unless required by applicable law or agreed to in writing, software distributed under the License is distributed on an "AS IS" BASIS, WITHOUT WARRANTIES OR CONDITIONS OF ANY KIND, either express or implied. See the License for the specific language governing permissions and limitations under the License.',
    ],
    copyrightsByComponent: {
      '@notifee/react-native': '2016-present Invertase Limited',
      'Material Design Icons': 'Pictogrammers',
    },
  },
  {
    id: 'OFL-1.1',
    name: 'SIL Open Font License 1.1',
    paragraphs: [
      'This Font Software is licensed under the SIL Open Font License, Version 1.1. This license is available with a FAQ at https://openfontlicense.org',
    ],
    copyrightsByComponent: { Inter: '2020 The Inter Project Authors' },
  },
];
