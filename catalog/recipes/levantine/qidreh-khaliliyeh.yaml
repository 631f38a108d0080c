title: قدرة خليلية
aliases: [قدرة, قدرة الخليل, Qidreh]
about: طبق الخليل، يُرسل في قدر نحاس إلى فرن الحطب ويُسقى بالسمن البلدي عند خروجه.
course: main
labels: [guests]
serves: 6
minutes: {prep: 30, cook: 145, wait: 30}
equipment: [فرن, قدر فرن بغطاء]
picture: rice-platter yellow
steps:
- do: نحمّر اللحم في السمن 8 دقائق.
  add: [bone-in-lamb 1.5 kg, ghee 2 tbsp or olive-oil]
  timer: 8
  skill: [brown]
  cue: يتحمر من كل جانب.
- do: نضيف الماء والبصل والهيل والملح، ونطهو مغطى على نار هادئة 85 دقيقة ثم نصفي السائل ونحتفظ به.
  add: [water 1.75 l, onion 1 (أرباع), cardamom 8, salt 1.5 tsp]
  timer: 85
  skill: [simmer]
  cue: يطرى اللحم.
- do: ننقع الأرز 20 دقيقة، ثم نصفيه ونخلطه بالحمص والثوم والبهارات والملح.
  add: [short-grain-rice 600 g, cooked-chickpea 240 g, garlic 12, allspice 2 tsp, turmeric 1 tsp, salt 1 tsp]
  wait: 20
  skill: [soak]
- do: نضع اللحم في القدر وفوقه الأرز، ونغمره بالكاد بماء السلق المغلي، ونحكم الغطاء بورق الألمنيوم ونخبزه في فرن مسخَّن إلى 200 درجة 40 دقيقة.
  add: [foil]
  timer: 40
  skill: [sealed-roast]
  cue: يجف السائل وينضج الأرز.
- do: نسكب السمن الساخن فوقه ونتركه مغطى 10 دقائق.
  add: [ghee 3 tbsp or olive-oil]
  wait: 10
