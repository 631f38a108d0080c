title: سلطة حمر حجازية
aliases: [سلطة الحمر, حمر بالطحينة, Hijazi Tamarind Salad]
about: تمر هندي بالبصل والطحينة، يرافق السمك المقلي والمعدوس.
course: salad
serves: 4
minutes: {prep: 10, cook: 6, wait: 20}
picture: dip brown
steps:
- do: ننقع التمر الهندي في الماء الساخن 20 دقيقة ونصفيه.
  add: [tamarind 70 g, water 1 cup]
  wait: 20
  skill: [soak]
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 1 (مفروم), garlic 2, vegetable-oil 1 tbsp]
  timer: 6
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نخفق النقيع بالطحينة والكمون والملح، ونضيف البصل والفلفل الحار.
  add: [tahini 3 tbsp or sunflower-seed-butter, cumin 0.5 tsp, salt 0.5 tsp, green-chili 1 (مفروم)]
  skill: [whisk]
