title: مافن بحبيبات الشوكولاتة
aliases: [مافن, مفن, مافنز, Chocolate Chip Muffins]
about: اثنتا عشرة قطعة مقبّبة بلا مضرب. كلما قلّ التقليب زادت طراوتها.
course: sweet
labels: [kids]
serves: 12
minutes: {prep: 15, cook: 20, wait: 10}
equipment: [فرن, صينية مافن]
picture: cake golden dome
steps:
- do: نسخّن الفرن على 200 درجة، ونوزّع الأكواب الورقية في الصينية.
  add: [paper-case 12]
- do: نخلط الدقيق والسكر والبيكنج باودر والملح وحبيبات الشوكولاتة في وعاء واسع.
  add: [flour 300 g or gluten-free-flour, sugar 160 g, baking-powder 3 tsp or gluten-free-baking-powder, salt 0.5 tsp, chocolate-chips 150 g or blueberry]
- do: نخفق في وعاء آخر البيض والزبادي والحليب والزيت والفانيليا.
  add: [egg 2, yogurt 120 g or coconut-yogurt, milk 120 ml or rice-milk, vegetable-oil 110 ml, vanilla 2 tsp (سائلة)]
  skill: [whisk]
- do: نصب السائل على الجاف ونقلّب بملعقة تقليبات قليلة، ثم نملأ الأكواب إلى ما دون حافتها.
  skill: [mix-batter]
  cue: الخليط ثقيل متكتل قليلًا ولا جاف فيه.
- do: نخبزها في الرف الأوسط على 200 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تتقبّب وتصير ذهبية، ويخرج العود بلا عجين.
- do: ننقلها إلى شبك ونتركها 10 دقائق قبل التقديم.
  wait: 10
