title: برياني روبيان
aliases: [برياني ربيان, برياني جمبري, برياني قريدس, Shrimp Biryani]
about: أرز بالزعفران يُكمر فوق روبيان في صلصة الزبادي والنعناع.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 45, wait: 20}
picture: rice-platter yellow
steps:
- do: نغسل الأرز وننقعه 20 دقيقة، وننقع الزعفران وحده في الماء الساخن.
  add: [basmati-rice 400 g, saffron pinch, water 3 tbsp (ساخن)]
  wait: 20
  skill: [soak]
- do: نحمّر البصل في الزيت في قدر ثقيلة على نار متوسطة 14 دقيقة، ونرفع نصفه.
  add: [onion 3 (شرائح رفيعة), vegetable-oil 5 tbsp]
  timer: 14
  skill: [saute]
  cue: يصير بنيًا فاتحًا.
- do: نضيف إلى الباقي الثوم والزنجبيل والطماطم وبهارات البرياني والملح، ونطهو 6 دقائق.
  add: [garlic 4 (مهروس), ginger 15 g (مبشور), tomato 2 (مفرومة), biryani-spice 1.5 tbsp, salt 0.75 tsp]
  timer: 6
  skill: [reduce]
  cue: ينفصل الزيت عن الخليط.
- do: نطفئ النار ونخلط فيه الزبادي والنعناع والروبيان.
  add: [yogurt 120 g or coconut-yogurt, mint 0.5 (أوراق), shrimp 600 g (كبير مقشر ومنظف)]
- do: نسلق الأرز في ماء كثير مملح مع الهيل 7 دقائق ونصفيه.
  add: [water, salt, cardamom 4]
  timer: 7
  skill: [boil]
  cue: يكاد ينضج وفي قلبه نقطة صلبة.
- do: نفرشه فوق الروبيان، ونوزع ماء الزعفران والبصل المحمّر، ونحكم الغطاء ونضع القدر على نار متوسطة حتى يظهر البخار، ثم نطهو على نار هادئة 15 دقيقة.
  timer: 15
  skill: [dum]
  cue: ينضج الأرز، ونخرج حبة روبيان فنجد لحمها معتمًا حتى قلبه.
