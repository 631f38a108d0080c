title: كوكا جزائرية
aliases: [كوكا بالفريتا, كوكا وهرانية, Algerian Coca]
about: فطيرة بالبصل والفلفل والطماطم أخذتها وهران عن الإسبان.
course: side
serves: 6
minutes: {prep: 30, cook: 55, wait: 20}
equipment: [فرن, شوبك]
picture: pie golden square
steps:
- do: نطبخ البصل والفلفل والطماطم في الزيت مع الملح 25 دقيقة، ونضيف الزيتون ونتركها تبرد.
  add: [onion 3 (شرائح رقيقة), bell-pepper 2 (مكعبات صغيرة), tomato 3 (مقشرة ومفرومة), olive-oil 3 tbsp, salt 0.75 tsp, green-olive 60 g (شرائح)]
  timer: 25
  cue: يجف ماؤها تمامًا.
- do: نفرك الدقيق بالزيت والملح والبيكنج باودر، ونجمعه بالماء ونتركه 20 دقيقة.
  add: [flour 400 g, vegetable-oil 120 ml, salt 1 tsp, baking-powder 1 tsp, water 130 ml]
  wait: 20
- do: نفرد العجين طبقتين رقيقتين بينهما الحشوة، ونلحم الحواف ونثقب الوجه.
  skill: [roll-dough]
- do: ندهنها بالصفار ونخبزها في فرن مسخّن على 200 درجة 30 دقيقة، ثم نقطعها مربعات.
  add: [egg-yolk 1 optional]
  timer: 30
  cue: تصير ذهبية.
