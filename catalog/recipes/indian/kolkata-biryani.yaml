title: برياني كلكتا
aliases: [برياني بالبطاطس والبيض, Kolkata Biryani]
about: حمله نواب أوده المنفيّ إلى كلكتا، وعلامته حبة البطاطس الكبيرة في كل طبق.
course: main
serves: 6
minutes: {prep: 45, cook: 130, wait: 30}
picture: rice-platter golden
steps:
- do: نقلي البصل في الزيت 15 دقيقة ونرفعه.
  add: [onion 3 (شرائح), vegetable-oil 100 ml]
  timer: 15
  skill: [caramelise-onions]
  cue: يصير بنيًا ذهبيًا.
- do: نفرك البطاطس بالكركم ونحمّرها في الزيت نفسه 6 دقائق ونرفعها.
  add: [potato 3 (أنصاف), turmeric 0.25 tsp]
  timer: 6
  skill: [pan-fry]
  cue: تتكون قشرة صفراء.
- do: نقلّب اللحم مع الزبادي ومعجون الزنجبيل والثوم ونصف البصل والبهارات والملح 12 دقيقة.
  add: [goat 900 g (بالعظم), yogurt 150 g or coconut-yogurt, ginger-garlic-paste 2 tbsp, biryani-spice 1 tbsp, white-pepper 1 tsp, nutmeg 0.25 tsp, salt 2.25 tsp]
  timer: 12
  skill: [bhuna]
  cue: ينفصل الزيت.
- do: نصب الماء ونغطي على نار هادئة 70 دقيقة، ونضيف البطاطس في ثلثها الأخير.
  add: [water 2.5 cup]
  timer: 70
  skill: [braise]
  cue: يطرى اللحم ويبقى مرق قليل.
- do: في أثناء ذلك ننقع الأرز المغسول 30 دقيقة.
  add: [basmati-rice 600 g]
  wait: 30
- do: نسلقه في ماء وفير مع الملح 6 دقائق ونصفيه.
  add: [salt (لماء السلق)]
  timer: 6
  cue: يبقى في قلب الحبة قليل من الصلابة.
- do: نضع فوق اللحم البيض المسلوق والأرز وباقي البصل والسمن والزعفران المنقوع في الماء الساخن وماء الكادي، ونحكم الغطاء على نار هادئة 20 دقيقة.
  add: [boiled-egg 6 optional, ghee 3 tbsp or vegetable-oil, saffron pinch, kewra-water 1 tbsp, water 4 tbsp]
  timer: 20
  skill: [layer, dum]
  cue: ينضج الأرز ويصعد البخار من وسطه.
