title: برياني الدجاج الهندي
aliases: [برياني دجاج, برياني فراخ, Indian Chicken Biryani]
about: طبقات من البسمتي والدجاج المتبّل بالزبادي والنعناع، تُكمر معًا على نار هادئة.
course: main
labels: [classic, guests]
serves: 5
minutes: {prep: 30, cook: 65, wait: 90}
picture: rice-platter orange
steps:
- do: نتبّل الدجاج بالزبادي ومعجون الزنجبيل والثوم والبهارات والملح، ونبرّده ساعة.
  add: [chicken-pieces 1 kg, yogurt 200 g or coconut-yogurt, ginger-garlic-paste 2 tbsp, biryani-spice 1.5 tbsp, kashmiri-chili 2 tsp, turmeric 0.5 tsp, salt 2 tsp]
  wait: 60
  skill: [marinate]
- do: نغسل الأرز وننقعه 30 دقيقة.
  add: [basmati-rice 500 g]
  wait: 30
- do: نقلي البصل في الزيت 15 دقيقة ونرفع نصفه.
  add: [onion 3 (شرائح رفيعة), vegetable-oil 6 tbsp]
  timer: 15
  skill: [caramelise-onions]
  cue: يصير بنيًا مقرمش الأطراف.
- do: نضيف الدجاج بتتبيلته والطماطم والفلفل الأخضر، ونطهو بغطاء موارب مع التقليب على نار متوسطة 18 دقيقة.
  add: [tomato 2 (مفرومة), green-chili 3]
  timer: 18
  cue: تثخن الصلصة حول الدجاج.
- do: نسلق الأرز في ماء وفير مع الملح والهيل وورق الغار 6 دقائق ونصفيه.
  add: [salt (لماء السلق), cardamom 5, bay-leaf 2]
  timer: 6
  skill: [boil]
  cue: تنكسر الحبة وفي قلبها نقطة بيضاء.
- do: نفرد الأرز فوق الدجاج، وعليه النعناع والبصل المقلي والسمن والزعفران المنقوع في الماء، ونحكم الغطاء على أهدأ نار 22 دقيقة.
  add: [mint 25 g, ghee 2 tbsp or vegetable-oil, saffron pinch, water 4 tbsp]
  timer: 22
  skill: [layer, dum]
  cue: ينضج الأرز وتبلغ حرارة الدجاج 74 درجة.
