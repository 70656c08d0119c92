import fc from "fast-check";

fc.configureGlobal({ seed: Number(process.env.MACULE_SEED ?? 20270107) });
