title: سبانخ يابانية بالسمسم
aliases: [غوما آي, Spinach Goma-ae]
about: تتبيلتها سمسم يُدق ساخنًا حتى يبدأ زيته بالخروج.
course: salad
serves: 3
minutes: {prep: 10, cook: 4}
picture: vegetables green
steps:
- do: نحمّص السمسم على نار هادئة 3 دقائق.
  add: [sesame 3 tbsp]
  timer: 3
  skill: [toast]
  cue: يفوح ويطقطق.
- do: ندقه خشنًا ونخلطه بصلصة الصويا والسكر.
  add: [soy-sauce 1.5 tbsp or coconut-aminos, sugar 1 tbsp]
  skill: [pound]
- do: نسلق السبانخ دقيقة، ونبرّدها بالماء ونعصرها ونقطعها، ثم نقلّبها بالتتبيلة.
  add: [spinach 350 g]
  timer: 1
  skill: [blanch]
  cue: تلين السيقان.
