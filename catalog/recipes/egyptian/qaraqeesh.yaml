title: قراقيش
aliases: [قراقيش باليانسون, Egyptian Araeesh]
about: مربعات يابسة قليلة الحلاوة، تعيش أسابيع في علبة الصفيح.
course: sweet
serves: 10
minutes: {prep: 25, cook: 25, wait: 45}
equipment: [فرن, نشابة]
picture: biscuits golden square
steps:
- do: نخلط الدقيق والسكر واليانسون والسمسم والبيكنج باودر والملح، ونبسّها بالسمن والزيت.
  add: [flour 450 g, sugar 100 g, anise 1 tbsp, sesame 3 tbsp optional, baking-powder 1 tsp, salt 0.25 tsp, ghee 70 g or vegetable-oil, vegetable-oil 70 ml]
  skill: [rub-in]
- do: نجمعها بالخميرة والماء الدافئ، ونريحها 45 دقيقة.
  add: [yeast 1 tsp, water 150 ml]
  wait: 45
- do: نفردها بسمك نصف سنتيمتر ونقطّعها مربعات.
  skill: [roll-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 175 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية وتقرمش حين تبرد.
