title: مشخول لحم
aliases: [مشخول, مشخول قطري, Mashkhool]
about: سُمّي بذلك لأن أرزه يُشخل، أي يُصفّى من مائه، ثم يُكمر فوق اللحم والبطاطس.
course: main
serves: 6
minutes: {prep: 25, cook: 130}
picture: rice-platter white
steps:
- do: نسلق اللحم في ماء يغمره مع الهيل والقرفة، مغطى على نار هادئة، 80 دقيقة، ثم نصفيه ونحتفظ بمرقه.
  add: [bone-in-lamb 1.2 kg, water, cardamom 5, cinnamon-stick 1]
  timer: 80
  skill: [boil]
  cue: يطرى اللحم.
- do: نحمّر البصل والبطاطس والباذنجان في الزيت 15 دقيقة، ثم نضيف اللحم والبهارات والملح ومغرفة من المرق.
  add: [onion 3 (شرائح), potato 2 (شرائح), eggplant 1 (شرائح), vegetable-oil 6 tbsp, gulf-spice 1.5 tbsp, ground-dried-lime 2 tsp, salt 2 tsp]
  timer: 15
  skill: [pan-fry]
  cue: تتحمر الخضار.
- do: نسلق الأرز المغسول في ماء مغلي وفير مع الملح 7 دقائق ونصفيه.
  add: [basmati-rice 650 g, water, salt 1.5 tbsp]
  timer: 7
  skill: [boil]
  cue: يبقى قلب الحبة صلبًا.
- do: نفرده فوق اللحم ونرش الزعفران وماء الورد، ونكمره على أهدأ نار 25 دقيقة.
  add: [saffron pinch, rose-water 2 tbsp]
  timer: 25
  skill: [dum]
  cue: ينضج الأرز.
