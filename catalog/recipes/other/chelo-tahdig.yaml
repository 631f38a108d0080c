title: أرز إيراني بالتهديغ
aliases: [چلو, تهديج, رز إيراني بالحكاكة, Chelo with Tahdig]
about: أرز يُسلق ثم يُكمر، وقشرة قاعه الذهبية هي ما يُتنافس عليه.
course: side
serves: 5
minutes: {prep: 15, cook: 55, wait: 60}
picture: rice-platter golden
steps:
- do: نغسل الأرز حتى يصفو ماؤه وننقعه ساعة.
  add: [basmati-rice 500 g]
  wait: 60
- do: نسلقه في ماء وفير مع الملح 6 دقائق ونصفيه.
  add: [salt 3 tsp]
  timer: 6
  cue: يلين ظاهر الحبة ويبقى قلبها صلبًا.
- do: نضع الزيت والماء والزعفران في قدر لا يلصق، ونكوّم الأرز هرمًا ونسخّنه على نار متوسطة 8 دقائق.
  add: [vegetable-oil 5 tbsp, water 4 tbsp, saffron pinch]
  timer: 8
  cue: يصعد البخار.
- do: نلف الغطاء بقماش مربوط بعيدًا عن اللهب، ونكمره على أهدأ نار 40 دقيقة ثم نقلبه.
  timer: 40
  skill: [dum, flip-pot]
  cue: تطول الحبات وتتحمر الحافة.
