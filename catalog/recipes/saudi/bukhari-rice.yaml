title: رز بخاري
aliases: [أرز بخاري, بخاري دجاج, Bukhari Rice]
about: أرز بالجزر والكمون حمله مهاجرو آسيا الوسطى إلى الحجاز.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 25, cook: 80, wait: 20}
equipment: [فرن]
picture: rice-platter orange
steps:
- do: نغسل الأرز وننقعه 20 دقيقة.
  add: [basmati-rice 500 g]
  wait: 20
  skill: [soak]
- do: نحمّر البصل في الزيت على نار متوسطة 12 دقيقة.
  add: [onion 2 (شرائح), vegetable-oil 5 tbsp]
  timer: 12
  skill: [saute]
  cue: يصير بنيًا.
- do: نضيف الدجاج والطماطم ومعجونها والبهارات والملح والماء، ونطهو مغطى 35 دقيقة.
  add: [chicken 1.1 kg (أرباع), tomato 2 (مبشورة), tomato-paste 1 tbsp, cumin-seed 2 tsp, black-peppercorn 1 tsp, cardamom 5, cinnamon-stick 1, salt 2.5 tsp, water 900 ml]
  timer: 35
  skill: [simmer]
  cue: تخرج من الفخذ عصارة صافية.
- do: نرفع الدجاج، ونضيف الجزر ثم الأرز المصفى والزبيب. حين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [carrot 3 (أعواد رفيعة), raisin 50 g]
  timer: 22
  skill: [absorb-rice]
  cue: يجف المرق ويتفلفل الأرز.
- do: نحمّر الدجاج تحت الشواية 8 دقائق ونقدمه فوق الأرز.
  timer: 8
  skill: [broil]
  cue: يتحمر الجلد.
