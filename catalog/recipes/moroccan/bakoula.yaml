title: البقولة المغربية
aliases: [الخبيزة المغربية, بقولة بالزيتون, Bakoula]
about: خبيزة برية تُبخَّر ثم تُشرمل، وتُزيَّن بالزيتون وقشر الليمون المخلل.
course: salad
serves: 4
minutes: {prep: 25, cook: 32}
picture: vegetables green
steps:
- do: نغسل الخبيزة ونفرمها، ونبخّرها مع الثوم والكزبرة الخضراء 20 دقيقة ثم نعصرها.
  add: [mallow 800 g or spinach, garlic 4, cilantro 1]
  timer: 20
  skill: [steam]
  cue: تذبل وتلين سيقانها.
- do: نقلّبها في زيت الزيتون مع البهارات والملح 12 دقيقة ونهرس الثوم فيها.
  add: [olive-oil 5 tbsp, paprika 2 tsp, cumin 1.5 tsp, salt 0.5 tsp]
  timer: 12
  skill: [saute]
  cue: يجف ماؤها.
- do: نضيف عصير الليمون والليمون المخلل والزيتون.
  add: [lemon-juice 2 tbsp, preserved-lemon 0.5 (شرائح), olive 60 g]
