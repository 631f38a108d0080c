title: كيكة دقيق الأرز بالموز
aliases: [كيكة دقيق الرز, كيك طحين الأرز, كيكة الأرز والموز, Rice Flour Banana Cake]
about: كيكة رطبة يمسكها الموز الناضج وبذر الكتان. تُخبز في قالب غير عميق لينضج وسطها.
course: sweet
serves: 9
minutes: {prep: 15, cook: 35, wait: 70}
equipment: [فرن, قالب مربع 20 سم]
picture: cake golden square
steps:
- do: نحرّك بذر الكتان في الماء ونتركه 10 دقائق.
  add: [flaxseed 2 tbsp (مطحون), water 100 ml (دافئ)]
  wait: 10
  cue: يصير هلاميًا.
- do: نهرس الموز جيدًا، ونخلطه بمنقوع الكتان والسكر والزيت وعصير الليمون.
  add: [banana 3 (ناضج جدًا), sugar 100 g, vegetable-oil 80 ml, lemon-juice 1 tbsp]
  skill: [mash]
- do: نمزج دقيق الأرز بالنشا والبيكربونات والقرفة والملح، ثم نقلّبها في الخليط.
  add: [rice-flour 180 g (ناعم), cornstarch 60 g, baking-soda 0.75 tsp, cinnamon 1 tsp, salt pinch]
  skill: [mix-batter]
- do: نسوّيه في القالب على ورق زبدة، ونخبزه في فرن مسخّن على 175 درجة 35 دقيقة.
  add: [baking-paper]
  timer: 35
  skill: [bake]
  cue: يسمرّ وجهها ولا يعلق بالعود شيء لزج.
- do: نتركها ساعة قبل التقطيع، فهي تتفتت ما دامت دافئة.
  wait: 60
