export type Licence = {
  name: string
  /** What the licence covers, in a few words. */
  summary: string
  /** One line for each work: its name and its copyright holder, as its package states them. */
  credits: string[]
  terms: string
}

export const LICENCES: Licence[] = [
  {
    name: 'SIL Open Font License 1.1',
    summary: 'Saira and Saira Condensed fonts',
    credits: [
      'Saira © 2020 The Saira Project Authors',
      'Saira Condensed © 2016 The Saira Project Authors, with reserved font name “Saira”',
    ],
    terms:
      'This Font Software is licensed under the SIL Open Font License, Version 1.1. The licence is available with a FAQ at https://openfontlicense.org.',
  },
  {
    name: 'ISC License',
    summary: 'Lucide icons',
    credits: ['Lucide © 2026 Lucide Icons and Contributors'],
    terms: [
      'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.',
      'THE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
    ].join('\n\n'),
  },
  {
    name: 'MIT License',
    summary: 'React Native, Expo and other libraries',
    credits: [
      'React and React Native © Meta Platforms, Inc. and affiliates',
      'Expo © 2015-present 650 Industries, Inc.',
      'Async Storage © 2015-present Facebook, Inc.',
      'async-mutex © 2016 Christian Speckner',
      'date-fns © 2021 Sasha Koss and Lesha Koss',
      'es-toolkit © 2024 Viva Republica, Inc.',
      'Feather icons, in Lucide © 2013-present Cole Bemis',
      'FlashList © 2022-present Shopify Inc.',
      'Gesture Handler and Reanimated © 2016 Software Mansion',
      'Nitro Modules, by Marc Rousavy',
      'p-queue © Sindre Sorhus',
      'React Hook Form © 2019-present Beier (Bill) Luo',
      'React Native Health Connect © 2022 Matin Zadeh Dolatabad',
      'React Native HealthKit, by Robert Herber',
      'React Native Screens © 2018 Software Mansion',
      'React Native Slider, by the React Native community',
      'React Native SVG © 2015-2016 Horcrux',
      'React Navigation © 2017 React Navigation Contributors',
      'react-native-get-random-values © 2018, 2020 Linus Unnebäck',
      'Safe Area Context © 2019 Th3rd Wave',
      'TanStack Query © 2021-present Tanner Linsley',
      'tRPC © 2023 Alex Johansson',
      'ts-pattern © 2021 Gabriel Vergnaud',
      'uuid © 2010-2020 Robert Kieffer and other contributors',
      'Zod © 2025 Colin McDonnell',
      'Zustand © 2019 Paul Henschel',
    ],
    terms: [
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
      'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
      'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ].join('\n\n'),
  },
  {
    name: 'Apache License 2.0',
    summary: 'Drizzle ORM and Android libraries',
    credits: [
      'Drizzle ORM, by the Drizzle Team',
      'AndroidX, by The Android Open Source Project',
      'OkHttp, by Square, Inc.',
    ],
    terms:
      'Licensed under the Apache License, Version 2.0. You may obtain a copy of the License at https://www.apache.org/licenses/LICENSE-2.0.',
  },
]
