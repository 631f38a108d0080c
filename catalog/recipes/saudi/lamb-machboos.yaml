title: مجبوس لحم
aliases: [مكبوس لحم, مچبوس لحم, مجبوس لحم كويتي, Lamb Machboos]
about: أرز يُطبخ بمرق اللحم الصافي، فوقه اللحم محمّرًا وحشو البصل والزبيب.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 25, cook: 140, wait: 20}
picture: rice-platter yellow
steps:
- do: نغلي اللحم في الماء ونزيل الرغوة، ثم نضيف البصل والهيل والقرفة واللومي والملح، ونطهوه مغطى على نار هادئة 90 دقيقة.
  add: [bone-in-lamb 1.4 kg, water 1.8 l, onion 1 (أرباع), cardamom 6, cinnamon-stick 1, dried-lime 2, salt 1 tbsp]
  timer: 90
  skill: [skim, simmer]
  cue: يكاد اللحم ينفصل عن العظم.
- do: قرب نضجه نغسل الأرز وننقعه 20 دقيقة.
  add: [basmati-rice 650 g]
  wait: 20
  skill: [soak]
- do: نرفع اللحم ونصفي المرق، ونضع الأرز مصفّى في القدر مع الزعفران ومن المرق ما يعلوه بنحو 1 سم. حين يغلي نغطيه ونطهوه على أهدأ نار 20 دقيقة.
  add: [saffron pinch]
  timer: 20
  skill: [absorb-rice]
  cue: يجف المرق وتتفلفل الحبات.
- do: للحشو نقلّب البصل في الزيت على نار متوسطة 15 دقيقة، ونضيف في آخرها الزبيب واللومي المطحون.
  add: [onion 3 (مفروم), vegetable-oil 2 tbsp, raisin 60 g, ground-dried-lime 1 tsp]
  timer: 15
  skill: [saute]
  cue: يصير البصل ذهبيًا وينتفخ الزبيب.
- do: نفرك اللحم بالبهارات ونحمّره في السمن 6 دقائق، ثم نضعه فوق الأرز مع الحشو.
  add: [gulf-spice 2 tsp, ghee 2 tbsp or vegetable-oil]
  timer: 6
  skill: [brown]
  cue: تتكون عليه قشرة بنية.
