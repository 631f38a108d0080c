title: سلطة البرتقال والشمر
aliases: [سلطة البرتقال الصقلية, Sicilian Orange and Fennel Salad]
about: سلطة الشتاء في صقلية، يؤكل فيها البرتقال بالملح والزيت.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad orange
steps:
- do: نقشر البرتقال بالسكين حتى يزول بياضه، ونقطعه دوائر ونجمع ما يسيل منه.
  add: [orange 4]
  skill: [chop]
- do: نرتبه مع الشمر والبصل والزيتون.
  add: [fennel 1 (شرائح رقيقة جدًا), red-onion 0.5 (شرائح), black-olive 60 g]
- do: نسقيه بما سال منه مع زيت الزيتون والملح والفلفل.
  add: [olive-oil 3 tbsp, salt 0.5 tsp, black-pepper pinch]
  skill: [dress]
