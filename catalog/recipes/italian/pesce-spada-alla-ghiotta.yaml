title: سمك أبو سيف على الطريقة الصقلية
aliases: [سمك بالزيتون والقبار, Pesce Spada alla Ghiotta]
about: من مسينا التي يُصاد أبو سيف في مضيقها صيفًا.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
picture: fillet red
steps:
- do: نشوّح البصل والكرفس في زيت الزيتون على نار متوسطة 6 دقائق.
  add: [onion 1 (مفروم), celery 1 (مفروم), olive-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم والزيتون والقبار والملح ونطهو 12 دقيقة.
  add: [canned-tomato 400 g, green-olive 80 g (بلا نوى), caper 2 tbsp, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نغمر السمك في الصلصة، ونغطي على نار هادئة 10 دقائق.
  add: [swordfish 650 g or kingfish (شرائح)]
  timer: 10
  skill: [simmer]
  cue: يصير معتمًا حتى قلبه.
