title: شامي كباب هندي
aliases: [شامي كباب, كباب بالحمص المجروش, Shami Kebab]
about: يُسلق لحمه مع الحمص المجروش ثم يُطحن ويُقلى، وتخزّنه البيوت لإفطار رمضان.
course: side
serves: 6
minutes: {prep: 30, cook: 75, wait: 90}
equipment: [محضرة طعام]
picture: cutlet brown disc
steps:
- do: ننقع الحمص المجروش ساعة ثم نصفيه.
  add: [chana-dal 120 g]
  wait: 60
  skill: [soak]
- do: نسلقه مع اللحم والثوم والزنجبيل والبهارات والملح في الماء، مغطى على نار هادئة 55 دقيقة، ونكشفه في آخرها ليجف.
  add: [minced-beef 500 g, garlic 6, ginger 20 g, dried-chili 3, cumin-seed 1 tsp, garam-masala 2 tsp, salt 1.5 tsp, water 2 cup]
  timer: 55
  skill: [simmer]
  cue: تُهرس الحبة بسهولة ولا أثر للون الوردي ولا يبقى سائل.
- do: نطحن الخليط حين يفتر، ونخلطه بالبصل والنعناع والبيض، ونبرّده 30 دقيقة.
  add: [onion 1 (مفروم ومعصور), mint 15 g, egg 1 or chickpea-flour 2 tbsp]
  wait: 30
  skill: [blend]
- do: نشكّله أقراصًا ونقليها في الزيت على نار متوسطة 4 دقائق لكل وجه.
  add: [vegetable-oil 5 tbsp]
  timer: 4
  skill: [shape-balls, pan-fry]
  cue: تتكون قشرة بنية ويسخن القلب.
