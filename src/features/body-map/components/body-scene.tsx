import { extend, useFrame, useThree } from "@react-three/fiber";
import { useEffect, useRef } from "react";
import {
  BufferAttribute,
  BufferGeometry,
  Color,
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  MeshPhongMaterial,
  SphereGeometry,
} from "three";
import { bodyColors } from "../../../theme/body-colors";
import { EYE_DISTANCE, lensFor } from "../domain/lens";
import type { Skin } from "../domain/skin";
import type { PoseStore } from "../store/pose-store";

extend({
  BufferAttribute,
  BufferGeometry,
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  MeshPhongMaterial,
  SphereGeometry,
});

const EYEBALL_RADIUS = 0.0148;

const tints = new WeakMap<Skin, Float32Array>();

/** A colour for each vertex, deeper in the folds. */
function tintOf(skin: Skin): Float32Array {
  const known = tints.get(skin);
  if (known) return known;
  const [fold, clay, color] = [
    new Color(bodyColors.fold),
    new Color(bodyColors.clay),
    new Color(),
  ];
  const tint = new Float32Array(skin.positions.length);
  skin.openness.forEach((open, vertex) =>
    color.lerpColors(fold, clay, open * open).toArray(tint, vertex * 3),
  );
  tints.set(skin, tint);
  return tint;
}

interface Props {
  readonly skin: Skin;
  readonly poses: PoseStore;
  readonly onDrawn: () => void;
}

export function BodyScene({ skin, poses, onDrawn }: Props) {
  const lamps = useRef<Group>(null);
  const invalidate = useThree((state) => state.invalidate);
  const [eyeX = 0, eyeY = 0, eyeZ = 0] = skin.eye;

  useEffect(() => poses.subscribe(() => invalidate()), [poses, invalidate]);

  useFrame(({ camera, size }) => {
    const lens = lensFor(poses.getState(), size);
    camera.position.copy(lens.rayThrough(lens.middle).origin);
    camera.quaternion.copy(lens.rotation);
    camera.zoom = lens.pointsPerMetre;
    camera.far = 2 * EYE_DISTANCE;
    camera.updateProjectionMatrix();
    // The lamps go round with the viewer, so that no side is ever in the dark.
    lamps.current?.quaternion.copy(lens.rotation);
    onDrawn();
  });

  return (
    <>
      <group ref={lamps}>
        <hemisphereLight args={[bodyColors.sky, bodyColors.floor, 1.1]} />
        <directionalLight
          args={[bodyColors.keyLight, 2.35]}
          position={[-0.7, 0.6, 1]}
        />
        <directionalLight
          args={[bodyColors.fillLight, 0.6]}
          position={[1, 0, 0.35]}
        />
      </group>
      <mesh frustumCulled={false}>
        <bufferGeometry>
          <bufferAttribute attach="index" args={[skin.triangles, 1]} />
          <bufferAttribute
            attach="attributes-position"
            args={[skin.positions, 3]}
          />
          <bufferAttribute
            attach="attributes-normal"
            args={[skin.normals, 3]}
          />
          <bufferAttribute attach="attributes-color" args={[tintOf(skin), 3]} />
        </bufferGeometry>
        <meshPhongMaterial
          vertexColors
          specular={bodyColors.sheen}
          shininess={14}
        />
      </mesh>
      {[eyeX, -eyeX].map((x) => (
        <mesh key={x} position={[x, eyeY, eyeZ]}>
          <sphereGeometry args={[EYEBALL_RADIUS, 20, 14]} />
          <meshPhongMaterial color={bodyColors.eye} />
        </mesh>
      ))}
    </>
  );
}
