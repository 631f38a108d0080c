title: سمك مشوي بالردة
aliases: [بلطي مشوي بالردة, Egyptian Bran-Grilled Fish]
about: تحترق النخالة على الصاج فتحمي السمك، ثم يُغمس في ماء الليمون والكمون.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 20, wait: 5}
equipment: [صاج ثقيل]
picture: whole-fish dark
steps:
- do: ندق الثوم والفلفل الحار والكمون والملح، وندهن بها السمك من داخله.
  add: [garlic 8, green-chili 2, cumin 1 tbsp, salt 1.5 tsp, tilapia 1.5 kg (منزوع الأحشاء بقشره)]
  skill: [pound]
- do: نغلّف السمك وهو رطب بالنخالة.
  add: [bran 2 cup]
- do: نشويه على صاج ساخن جدًا 10 دقائق لكل وجه، مع تهوية المطبخ.
  timer: 10
  skill: [grill]
  cue: تسودّ القشرة ويبيضّ السمك عند الشوكة.
- do: نخلط الماء وعصير الليمون والكمون والملح، ونغمس فيه السمك ساخنًا ثم نغطيه 5 دقائق.
  add: [water 1 cup, lemon-juice 4 tbsp, cumin 1 tsp, salt 1 tsp]
  wait: 5
