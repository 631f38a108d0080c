title: دبس الرمان البيتي
aliases: [رب الرمان, Homemade Pomegranate Molasses]
about: عصير رمان حامض يُغلى حتى يثخن، ولا يحتاج إلى سكر.
course: sauce
serves: 20
minutes: {prep: 30, cook: 80}
equipment: [زجاجة معقمة]
picture: sauce dark
steps:
- do: نفرط الرمان وننزع كل قشر أبيض، ثم نعصره ونصفيه.
  add: [pomegranate 3 kg (حامض)]
  skill: [drain]
- do: نغليه مع الملح في قدر واسع وننزع الرغوة، ثم نتركه مكشوفًا على نار هادئة 80 دقيقة.
  add: [salt 0.25 tsp]
  timer: 80
  skill: [reduce, skim]
  cue: يبقى نحو خمسه ويغلّف الملعقة.
- do: نعبئه بعد أن يبرد ونحفظه في الثلاجة.
